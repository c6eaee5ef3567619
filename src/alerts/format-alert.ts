import { z } from 'zod';

import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../band/outbound-alert';
import { truncateToLength } from '../band/text-truncation';
import { cleanLine, cleanText } from './clean-text';

export const DEFAULT_TEXT_TEMPLATE = '{title}: {body}';
export const MAX_TEMPLATE_LENGTH = 120;

export const textTemplateSchema = z.string().max(MAX_TEMPLATE_LENGTH);

const PLACEHOLDER = /\{\s*(app|title|body)\s*\}/gi;
// The colon in a time such as 12:30 does not separate. U+FF1A is the full-width colon.
const TITLE_SEPARATOR = /:(?=[\s{])|\uFF1A|\n/;

export interface AlertText {
  title: string;
  body: string;
}

export interface TemplateValues extends AlertText {
  app: string;
}

/**
 * Fills a text template. The part before the template's first colon or line break is the alert's
 * title; without one, the title is the app's name. Placeholders inside `values` stay literal.
 */
export function formatAlert(textTemplate: string, values: TemplateValues): AlertText {
  const template = textTemplate.trim() || DEFAULT_TEXT_TEMPLATE;
  const separator = TITLE_SEPARATOR.exec(template);
  const titleTemplate = separator ? template.slice(0, separator.index) : '';
  const bodyTemplate = separator ? template.slice(separator.index + separator[0].length) : template;
  return limitAlertText({
    title: cleanText(fillTemplate(titleTemplate, values)) || values.app,
    body: fillTemplate(bodyTemplate, values),
  });
}

/** Cleans both fields and cuts them to the limits of an OutboundAlert. */
export function limitAlertText({ title, body }: AlertText): AlertText {
  return {
    title: truncateToLength(cleanLine(title), MAX_TITLE_LENGTH),
    body: truncateToLength(cleanText(body), MAX_BODY_LENGTH),
  };
}

function fillTemplate(template: string, values: TemplateValues): string {
  return template.replace(
    PLACEHOLDER,
    (_, name: string) => values[name.toLowerCase() as keyof TemplateValues],
  );
}
