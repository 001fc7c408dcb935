import { toString } from 'hast-util-to-string';
import { findByTagName, parseHtml } from '../../src/features/guide-conversion/hast.js';

/** Returns undefined for a control that a browser would not submit. */
function getControlValue(control) {
  const { type, checked, value } = control.properties;
  if (control.tagName === 'textarea') return toString(control);
  if (control.tagName === 'select') {
    const options = findByTagName(control, 'option').map(({ properties }) => properties);
    return (options.find(({ selected }) => selected) ?? options[0]).value;
  }
  if (['checkbox', 'radio'].includes(type)) return checked ? (value ?? 'on') : undefined;
  return value ?? '';
}

/** Returns what a browser posts for the untouched form `formId`. A repeated field is an array. */
export function readFormValues(html, formId) {
  const forms = findByTagName(parseHtml(html), 'form');
  const form = forms.find(({ properties }) => properties.id === formId);
  const values = {};
  for (const control of findByTagName(form, 'input', 'select', 'textarea')) {
    const { name } = control.properties;
    const value = getControlValue(control);
    if (name && value !== undefined)
      values[name] = name in values ? [values[name], value].flat() : value;
  }
  return values;
}
