import { yupResolver } from '@hookform/resolvers/yup';
import { pick } from 'es-toolkit/object/pick';
import { useForm } from 'react-hook-form';
import { useLocale } from '../../i18n/locale';

/**
 * Creates the form for `schema`, filled from `record` and otherwise from the schema's defaults.
 * Typed amounts are in the form's own `currency` field, or else in that of the open competition.
 */
export const useRecordForm = (schema, record) => {
  const { currency } = useLocale();
  return useForm({
    resolver: (values, _context, options) =>
      yupResolver(schema)(values, { currency: values.currency ?? currency }, options),
    // FormScreen scrolls to the first invalid field, which may not be a text input.
    shouldFocusError: false,
    defaultValues: pick({ ...schema.getDefault(), ...record }, Object.keys(schema.fields)),
  });
};
