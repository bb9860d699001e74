// Turns what a driver typed into a stored value. The limits come from the record's own schema,
// so a form accepts exactly what the database and the server do.

import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { formatCount } from '@andon/core/figures';
import { parseAmount, parseClockMinutes } from '@andon/core/typed';
import { t } from '../../i18n';

const stepsOf = (schema) => (schema.wrapped ?? schema).pipe?.flatMap(stepsOf) ?? [schema];
const stepOf = (schema, type) => stepsOf(schema).find((step) => step.type === type);

function amountMessage(schema) {
  const [min, max] = ['min_value', 'max_value'].map((type) =>
    formatCount(stepOf(schema, type).requirement),
  );
  const step = stepOf(schema, 'multiple_of')?.requirement;
  if (step) return t('form.multipleBetween', { min, max, step });
  return t(stepOf(schema, 'integer') ? 'form.wholeBetween' : 'form.numberBetween', { min, max });
}

// `parse` reads the text, `accepts` judges the result, and `message` says what is expected.
export const typed = (parse, accepts, message) =>
  v.pipe(v.string(), v.trim(), v.transform(parse), v.check(accepts, message));

// An empty field gives `whenEmpty`, and is refused if there is none.
export const typedAmount = (schema, whenEmpty) =>
  typed(
    (text) => (text === '' ? whenEmpty : parseAmount(text)),
    (amount) => v.is(schema, amount),
    () => amountMessage(schema),
  );

export const typedText = (schema) =>
  typed(
    (text) => text,
    (text) => v.is(schema, text),
    () => t('form.tooLong', { max: stepOf(schema, 'max_length').requirement }),
  );

// Minutes after midnight.
export const typedClock = (whenEmpty = NaN) =>
  typed(
    (text) => (text === '' ? whenEmpty : parseClockMinutes(text)),
    (minutes) => !Number.isNaN(minutes),
    () => t('form.clock'),
  );

// For a choice or a switch, whose input allows no wrong value.
export const chosen = v.any();

// A form over `fields`, a schema for each name, starting from the stored `values`.
export function useTypedForm(fields, values, ...checks) {
  const shown = (name) => (fields[name] === chosen ? values[name] : String(values[name] ?? ''));
  return useForm({
    resolver: valibotResolver(v.pipe(v.object(fields), ...checks)),
    defaultValues: Object.fromEntries(Object.keys(fields).map((name) => [name, shown(name)])),
  });
}

// A rule across fields, whose message shows beside the field `name`.
export const crossCheck = (name, holds, messageKey) =>
  v.forward(
    v.check(holds, () => t(messageKey)),
    [name],
  );

export const changedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== before[name]));
