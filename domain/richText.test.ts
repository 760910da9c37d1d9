/** @jest-environment jsdom */
import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/support/propertyOptions';

import { safeHtml } from './richText';

const FRAGMENTS = [
  ...['<', '>', '</', '/>', '"', "'", '=', ' ', '\n', '\0', '<!--', '-->', '&lt;', '&', 'text', '한글'],
  ...['b', 'div', 'img', 'script', 'svg', ' onerror=', ' src=', ' style=', 'javascript:', '//images.invalid'],
  ...['<b>', '</b>', '<div ', '<img ', '<script>', '</script>', '<style>', '<iframe>', '<a href=', '<svg/onload=']
];
const htmlArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 30, size: 'max' });

test('allowed formatting is unchanged', () => {
  const html = '<div><b>1 &lt; 2</b> <i>and</i><br></div><ul><li><u>한글</u></li></ul>';
  expect(safeHtml(html)).toBe(html);
});

test('property: the output parses to formatting elements without attributes', () => {
  const property = fc.property(htmlArbitrary, (html) => {
    const template = document.createElement('template');
    template.innerHTML = safeHtml(html);
    const unsafeElements = [...template.content.querySelectorAll('*')].filter(
      (element) => element.hasAttributes() || !element.matches('b, i, div, p')
    );
    expect(unsafeElements).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('property: escaped text is unchanged', () => {
  const property = fc.property(htmlArbitrary, (text) => {
    const container = document.createElement('div');
    container.textContent = text;
    expect(safeHtml(container.innerHTML)).toBe(container.innerHTML);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
