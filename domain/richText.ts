import { FilterXSS } from 'xss';

// No tag here takes an attribute, so nothing that passes can run a script or fetch an address.
const ALLOWED_TAGS = ['b', 'strong', 'i', 'em', 'u', 'ul', 'ol', 'li', 'div', 'p', 'br'];

const allowList = new FilterXSS({
  whiteList: Object.fromEntries(ALLOWED_TAGS.map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style']
});

export const safeHtml = (html: string) => allowList.process(html);
