import { useState } from 'react';

import { Button, Inline, RoundButton } from '@/components/ui/Button';
import { Filter } from '@/components/ui/Choices';
import { Labelled, TextField } from '@/components/ui/Field';
import { showMenu } from '@/components/ui/menu';
import { ErrorLine } from '@/components/ui/Notice';
import { DateField } from '@/components/ui/Pickers';
import { Screen } from '@/components/ui/Screen';
import { imageMarkdown, imageUrl, type IssueInput } from '@/domain/periodical';
import type { Form } from '@/hooks/useForm';
import { useIssueForm } from '@/hooks/usePeriodicals';
import { useWords } from '@/hooks/useWords';

import { Article } from './Article';
import { Cover } from './Cover';
import { PictureAdder } from './PictureAdder';

const VIEWS = ['write', 'preview'] as const;

const IssueFields = ({ form }: { form: Form<IssueInput> }) => {
  const { t } = useWords();
  const { id, coverUrl } = form.values;
  const setCover = (url: string, alt: string) => form.update(() => ({ coverUrl: url, coverAlt: alt }));
  const append = (imageId: string, alt: string) =>
    form.update(({ body }) => ({ body: `${body.trimEnd()}\n\n${imageMarkdown(imageId, alt)}\n\n` }));
  return (
    <>
      <TextField label={t('periodicals.title')} {...form.field('title')} />
      <DateField label={t('periodicals.date')} {...form.field('issueDate')} />
      <TextField multiline label={t('periodicals.body')} note={t('periodicals.markdown')} {...form.field('body')} />
      <PictureAdder issueId={id} label={t('periodicals.addImage')} onAdded={append} />
      <Labelled label={t('periodicals.cover')}>
        <Cover issue={form.values} />
      </Labelled>
      <PictureAdder
        issueId={id}
        label={t('periodicals.chooseCover')}
        onAdded={(imageId, alt) => setCover(imageUrl(imageId), alt)}
      />
      {coverUrl !== '' && (
        <Button
          small
          look="plain"
          className="self-start"
          label={t('periodicals.drawnCover')}
          onPress={() => setCover('', '')}
        />
      )}
    </>
  );
};

type IssueEditorProps = { issue: IssueInput | undefined; onDone: () => void };

export const IssueEditor = ({ issue, onDone }: IssueEditorProps) => {
  const { t } = useWords();
  const { form, saveAs, discard, remove } = useIssueForm(issue, onDone);
  const [view, setView] = useState<(typeof VIEWS)[number]>('write');
  const title = t(issue ? 'periodicals.edit' : 'periodicals.new');

  const openMenu = () =>
    showMenu({
      title,
      items: [
        {
          icon: 'undo',
          label: t('common.discard'),
          confirm: t('common.leave', { returnObjects: true }),
          onPress: discard
        },
        issue !== undefined && {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          confirm: t('periodicals.askDelete', { returnObjects: true }),
          onPress: remove
        }
      ]
    });

  const footer = (
    <>
      <ErrorLine error={form.error} />
      <Inline>
        <Button
          look="tinted"
          className="grow"
          label={t(issue?.published ? 'periodicals.unpublish' : 'periodicals.saveDraft')}
          onPress={form.busy ? undefined : () => saveAs(false)}
        />
        <Button
          className="grow"
          busy={form.busy}
          label={t(issue?.published ? 'common.save' : 'periodicals.publish')}
          onPress={() => saveAs(true)}
        />
      </Inline>
    </>
  );

  return (
    <Screen
      layout="form"
      title={title}
      footer={footer}
      actions={<RoundButton icon="dots-vertical" label={t('common.options')} onPress={openMenu} />}
    >
      <Filter
        label={t('challenge.show')}
        options={VIEWS}
        nameOf={(each) => t(`periodicals.${each}`)}
        value={view}
        onChange={setView}
      />
      {view === 'write' ? <IssueFields form={form} /> : <Article issue={form.values} body={form.values.body} />}
    </Screen>
  );
};
