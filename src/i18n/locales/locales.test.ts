import { ca } from './ca';
import { en } from './en';
import { es } from './es';

interface TranslationTree {
  [key: string]: string | TranslationTree;
}

/** Maps each dotted key to the sorted placeholders and tags of its text. */
function listPlaceholders(
  tree: TranslationTree,
  prefix = '',
): [key: string, placeholders: string[]][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, [...(value.match(/{{.+?}}|<\w+>/g) ?? [])].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it.each(Object.entries({ es, ca }))(
  '%s has the keys and placeholders of English',
  (_language, translations) => {
    expect(Object.fromEntries(listPlaceholders(translations))).toEqual(
      Object.fromEntries(listPlaceholders(en)),
    );
  },
);
