import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** A form whose fields hold text as typed, and whose submit handler receives the parsed values. */
export function useSchemaForm<Input extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: Input,
): UseFormReturn<Input, unknown, InferType<Schema>> {
  return useForm<Input, unknown, InferType<Schema>>({
    // yup types only a schema's output, while its transforms also accept text.
    resolver: yupResolver(schema) as Resolver<Input, unknown, InferType<Schema>>,
    defaultValues: defaultValues as DefaultValues<Input>,
  });
}
