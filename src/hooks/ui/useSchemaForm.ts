import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';

/** A form whose fields hold text as typed, and whose submit handler receives the parsed values. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: ObjectSchema<Output>,
  defaultValues: Input,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    // yup types only a schema's output, while its transforms also accept text.
    resolver: yupResolver(schema) as unknown as Resolver<Input, unknown, Output>,
    defaultValues: defaultValues as DefaultValues<Input>,
  });
}
