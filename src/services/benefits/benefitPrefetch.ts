import type { Shop } from '../../domain/benefits/shop';
import { DAY_MS } from '../../domain/dates';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { CoreServices } from '../CoreServices';
import { getMunicipalitiesQuery } from '../municipalities';
import { getShopsQuery, getTiersQuery } from './benefitQueries';

/** Long, because a changed list is a large download. A screen that shows the shops checks sooner. */
export const SHOP_PREFETCH_INTERVAL_MS = 30 * DAY_MS;
const UNVERSIONED_SHOPS_QUERY_KEY = ['shops'];

/** App version 1.0.0 cached the shops as a bare array. */
function migrateCachedShops(services: CoreServices): void {
  const { queryClient } = services;
  const state = queryClient.getQueryState<Shop[]>(UNVERSIONED_SHOPS_QUERY_KEY);
  if (state?.data === undefined) return;
  const copy = { shops: state.data, version: '' };
  queryClient.setQueryData(getShopsQuery(services).queryKey, copy, {
    updatedAt: state.dataUpdatedAt,
  });
  queryClient.removeQueries({ queryKey: UNVERSIONED_SHOPS_QUERY_KEY, exact: true });
}

function prefetchBenefits(services: CoreServices): void {
  const { queryClient } = services;
  void queryClient.prefetchQuery(getTiersQuery(services));
  void queryClient.prefetchQuery(getMunicipalitiesQuery(services));
  void queryClient.prefetchQuery({
    ...getShopsQuery(services),
    staleTime: SHOP_PREFETCH_INTERVAL_MS,
  });
}

/** Keeps an offline copy of everything that the benefit card screen shows. */
export function startBenefitPrefetch(services: CoreServices): Unsubscribe {
  migrateCachedShops(services);
  prefetchBenefits(services);
  return services.device.subscribeToActivation(() => prefetchBenefits(services));
}
