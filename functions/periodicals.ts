import { object } from 'yup';

import { idField } from '@/domain/fields';
import { limits } from '@/domain/limits';
import { imageUrl, type Issue, issueSchema, pictureSchema } from '@/domain/periodical';
import { dateAt } from '@/domain/time';

import { audit } from './lib/audit';
import { dataOf, db, periodicals } from './lib/db';
import { guarded, refusal } from './lib/guard';

export const saveIssue = guarded('staff', issueSchema, ({ id, body, ...issue }, caller) =>
  db.runTransaction(async (transaction) => {
    if (issue.published && !body) throw refusal('emptyIssue');
    const reference = periodicals.doc(id);
    const wasPublished = dataOf<Issue>(await transaction.get(reference))?.published ?? false;
    const images = await transaction.get(reference.collection('images').select());

    for (const image of images.docs)
      if (![issue.coverUrl, body].some((text) => text.includes(imageUrl(image.id)))) transaction.delete(image.ref);
    transaction.set(reference, issue).set(reference.collection('text').doc('body'), { body });
    const change = issue.published ? 'issuePublished' : 'issueUnpublished';
    audit(transaction, caller, issue.published === wasPublished ? 'issueSaved' : change, { itemId: id });
  })
);

const aboutIssue = object({ issueId: idField() });
const imageSchema = aboutIssue.shape({ imageId: idField(), picture: pictureSchema.required() });

export const addIssueImage = guarded('staff', imageSchema, ({ issueId, imageId, picture }) =>
  db.runTransaction(async (transaction) => {
    const issue = await transaction.get(periodicals.doc(issueId));
    const images = issue.ref.collection('images');
    if ((await transaction.get(images.select())).size >= limits.issueImages) throw refusal('tooManyImages');

    // An image needs an issue that staff can see and delete, even if it is never saved.
    const draft = { title: '', issueDate: dateAt(Date.now()), coverUrl: '', coverAlt: '', published: false };
    if (!issue.exists) transaction.create(issue.ref, draft);
    transaction.set(images.doc(imageId), picture);
  })
);

export const deleteIssue = guarded('staff', aboutIssue, async ({ issueId }, caller) => {
  await db.recursiveDelete(periodicals.doc(issueId));
  const batch = db.batch();
  audit(batch, caller, 'issueDeleted', { itemId: issueId });
  await batch.commit();
});
