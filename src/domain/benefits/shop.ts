import { object, string, type InferType } from 'yup';

export const shopSchema = object({
  id: string().required(),
  name: string().required(),
  nameEn: string().nullable(),
  municipalityId: string().required(),
  benefitText: string().required(),
  benefitTextEn: string().nullable(),
});

export type Shop = InferType<typeof shopSchema>;
