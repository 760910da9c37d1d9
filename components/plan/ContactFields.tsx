import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/Field';
import { limits } from '@/domain/limits';
import type { PlanStep } from '@/domain/safetyPlan';
import type { Form } from '@/hooks/useForm';
import { useWords } from '@/hooks/useWords';

type ContactFieldsProps = { form: Form<PlanStep> };

export const ContactFields = ({ form }: ContactFieldsProps) => {
  const { t } = useWords();
  const { value: contacts, onChange } = form.field('contacts');
  return (
    <>
      {contacts.map((contact, index) => (
        <Card key={index}>
          <TextField label={t('plan.contactName', { number: index + 1 })} {...form.nested(`contacts.${index}.name`)} />
          <TextField
            label={t('plan.contactPhone', { number: index + 1 })}
            inputMode="tel"
            {...form.nested(`contacts.${index}.phone`)}
          />
          <Button
            small
            look="plain"
            tone="muted"
            className="self-end"
            label={t('plan.removeContact', { number: index + 1 })}
            onPress={() => onChange(contacts.filter((other) => other !== contact))}
          />
        </Card>
      ))}
      {contacts.length < limits.planContacts && (
        <Button
          small
          look="tinted"
          icon="plus"
          className="self-start"
          label={t('plan.addContact')}
          onPress={() => onChange([...contacts, { name: '', phone: '' }])}
        />
      )}
    </>
  );
};
