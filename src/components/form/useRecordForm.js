import { yupResolver } from '@hookform/resolvers/yup';
import { pick } from 'es-toolkit/object';
import { useForm } from 'react-hook-form';

/** Creates the form for `schema`, filled from `record` and otherwise from the schema's defaults. */
export const useRecordForm = (schema, record) =>
  useForm({
    resolver: yupResolver(schema),
    defaultValues: pick({ ...schema.getDefault(), ...record }, Object.keys(schema.fields)),
  });
