import { FUNCTIONS_REGION } from '../domain/api/callables';

export function getStaticPageUrl(
  projectId: string,
  page: 'app-store' | 'blood-pressure' | 'join' | 'privacy',
): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/serveStaticPage/${page}`;
}
