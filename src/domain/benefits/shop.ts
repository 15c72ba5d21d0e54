import { mixed, object, string, type InferType } from 'yup';
import { webUrlSchema } from '../links';

/** The categories that have their own icon. A shop with any other `category` is still listed. */
export const SHOP_CATEGORIES = ['food', 'shopping', 'bath', 'sports', 'health', 'leisure'] as const;
export type ShopCategory = (typeof SHOP_CATEGORIES)[number];

function isTextMap(value: unknown): value is Record<string, string> {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
  return Object.values(value).every((text) => typeof text === 'string');
}

export const shopSchema = object({
  id: string().required(),
  name: string().required(),
  nameEn: string().nullable(),
  /** The reading of `name`, for search. */
  nameKana: string().nullable(),
  /** Absent for a shop that serves the whole prefecture. */
  municipalityId: string().nullable(),
  category: string().nullable(),
  address: string().nullable(),
  phone: string().nullable(),
  hoursText: string().nullable(),
  url: webUrlSchema,
  benefitText: string().required(),
  benefitTextEn: string().nullable(),
  /** Keyed by the tier's `name`. A benefit also applies to the higher tiers that have none. */
  benefitsByTier: mixed(isTextMap).nullable(),
  benefitsByTierEn: mixed(isTextMap).nullable(),
});

export type Shop = InferType<typeof shopSchema>;
