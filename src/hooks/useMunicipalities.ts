import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getLocalizedName } from '../domain/language';
import type { Municipality } from '../domain/municipality';
import { getMunicipalitiesQuery } from '../services/municipalities';
import { usePreferences } from './ui/usePreferences';
import { useServices } from './ui/useServices';

export function useMunicipalities(): UseQueryResult<Municipality[]> {
  return useQuery(getMunicipalitiesQuery(useServices()));
}

/** Returns the municipalities as picker options in the current language; none while they load. */
export function useMunicipalityOptions(): { value: string; label: string }[] {
  const { language } = usePreferences();
  const { data: municipalities = [] } = useMunicipalities();
  return municipalities.map((municipality) => ({
    value: municipality.id,
    label: getLocalizedName(municipality, language),
  }));
}

export function useMunicipalityName(municipalityId: string | null): string | undefined {
  return useMunicipalityOptions().find(({ value }) => value === municipalityId)?.label;
}

/** Returns the prefecture's name for a null `municipalityId`. */
export function useAreaName(municipalityId: string | null): string | undefined {
  const prefectureName = getLocalizedName(
    useServices().config.prefecture,
    usePreferences().language,
  );
  const municipalityName = useMunicipalityName(municipalityId);
  return municipalityId === null ? prefectureName : municipalityName;
}
