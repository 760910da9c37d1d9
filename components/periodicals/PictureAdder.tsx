import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Submit, TextField } from '@/components/ui/Field';
import { usePictureUpload } from '@/hooks/usePeriodicals';
import { useWords } from '@/hooks/useWords';

import { Illustration } from './Illustration';

type PictureAdderProps = { issueId: string; label: string; onAdded: (imageId: string, alt: string) => void };

export const PictureAdder = ({ issueId, label, onAdded }: PictureAdderProps) => {
  const { t } = useWords();
  const { pick, picture, form, cancel } = usePictureUpload(issueId, onAdded);

  if (!picture)
    return (
      <Button
        small
        look="tinted"
        icon="image-plus"
        className="self-start"
        label={label}
        busy={pick.busy}
        onPress={pick.run}
      />
    );
  return (
    <Card>
      <Illustration picture={picture} alt={t('periodicals.picked')} />
      <TextField label={t('periodicals.alt')} {...form.field('alt')} />
      <Submit form={form} label={t('periodicals.usePicture')} />
      <Button look="plain" tone="muted" label={t('common.cancel')} onPress={cancel} />
    </Card>
  );
};
