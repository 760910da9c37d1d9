import { boolean, type InferType, number, object, string } from 'yup';

import { dateField, idField, optionalText, requiredText } from './fields';
import { limits } from './limits';

const IMAGE_URL = /^image:([\w-]+)$/;

/** How a cover or a Markdown body refers to one of its issue's own images. No other address is ever loaded. */
export const imageUrl = (imageId: string) => `image:${imageId}`;

export const imageIdOf = (url: string) => IMAGE_URL.exec(url)?.[1];

export const imageMarkdown = (imageId: string, alt: string) =>
  `![${alt.replace(/[[\]\\\s]+/g, ' ').trim()}](${imageUrl(imageId)})`;

export const issueSchema = object({
  id: idField(),
  title: requiredText(limits.issueTitle),
  issueDate: dateField(),
  coverUrl: string().default('').matches(IMAGE_URL, { excludeEmptyString: true }),
  coverAlt: optionalText(limits.imageAlt),
  published: boolean().required(),
  body: optionalText(limits.issueBody)
});
export type IssueInput = InferType<typeof issueSchema>;

/** `periodicals/{id}`. Its body is apart, in `text/body`, so that the list stays light. */
export type Issue = Omit<IssueInput, 'body'>;

export const altSchema = object({ alt: requiredText(limits.imageAlt) });

/** `periodicals/{id}/images/{imageId}`: a JPEG as base64. */
export const pictureSchema = object({
  data: string()
    .required()
    .max(limits.imageData)
    .matches(/^\/9j\/[A-Za-z0-9+/]+=*$/),
  width: number().required().integer().min(1).max(4000),
  height: number().required().integer().min(1).max(4000)
});
export type Picture = InferType<typeof pictureSchema>;

export const dataUrl = ({ data }: Picture) => `data:image/jpeg;base64,${data}`;
