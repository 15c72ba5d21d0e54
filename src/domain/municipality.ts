import { number, object, string, type InferType } from 'yup';

export const municipalitySchema = object({
  id: string().required(),
  name: string().required(),
  nameKana: string(),
  nameEn: string(),
  population: number().integer().min(0).required(),
});

export type Municipality = InferType<typeof municipalitySchema>;
