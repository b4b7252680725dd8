import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { pickFields } from '../../utils/collections';

/** Creates the form for `schema`, filled from `record` and otherwise from the schema's defaults. */
export const useRecordForm = (schema, record) =>
  useForm({
    resolver: yupResolver(schema),
    defaultValues: pickFields({ ...schema.getDefault(), ...record }, Object.keys(schema.fields)),
  });
