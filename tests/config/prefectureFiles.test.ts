import { existsSync, readFileSync } from 'node:fs';
import { municipalities } from '../../dev/seed/municipalities.json';

const MUNICIPALITY_IDS = municipalities.map(({ id }) => id).sort();
const TEXT = expect.stringMatching(/\S/);
const PATH_DATA = expect.stringMatching(/^M[\d\s.,MLHVCSQTAZ-]+$/i);

/** Returns no value for an absent file, which is a valid configuration. */
function readOptionalFile(path) {
  return existsSync(path) ? [JSON.parse(readFileSync(path, 'utf8'))] : [];
}

const maps = readOptionalFile('prefecture/map.json');
const courses = readOptionalFile('prefecture/course.json');

it('credits each file', () => {
  expect([...maps, ...courses].filter(({ credit }) => !credit)).toEqual([]);
});

for (const map of maps) {
  describe('map.json', () => {
    it('has a positive size', () => {
      expect(Math.min(map.width, map.height)).toBeGreaterThan(0);
    });

    it('has path data for exactly the municipalities', () => {
      const expected = Object.fromEntries(MUNICIPALITY_IDS.map((id) => [id, PATH_DATA]));
      expect(map.pathsByMunicipalityId).toEqual(expected);
    });

    it('contains every waypoint', () => {
      const isInside = ({ x, y }) => x >= 0 && x <= map.width && y >= 0 && y <= map.height;
      const waypoints = courses.flatMap((course) => course.waypoints);
      expect(waypoints.filter((waypoint) => !isInside(waypoint))).toEqual([]);
    });
  });
}

for (const course of courses) {
  describe('course.json', () => {
    const stampWaypoints = course.waypoints.filter(({ stamp }) => stamp);

    it('has strictly ascending distances from 0 to lengthKm', () => {
      const distances = [...course.waypoints.map(({ distanceKm }) => distanceKm), course.lengthKm];
      const positiveDistances = [...new Set(distances)].filter((distanceKm) => distanceKm > 0);
      expect(distances).toEqual([0, ...positiveDistances.sort((first, second) => first - second)]);
    });

    it('has one stamp for each municipality', () => {
      expect(stampWaypoints.map(({ municipalityId }) => municipalityId).sort()).toEqual(
        MUNICIPALITY_IDS,
      );
    });

    it('has a drawing and texts in both languages for each stamp', () => {
      const expected = {
        title: TEXT,
        titleEn: TEXT,
        description: TEXT,
        descriptionEn: TEXT,
        path: PATH_DATA,
      };
      for (const { stamp } of stampWaypoints) expect(stamp).toEqual(expected);
    });

    it('names the course and each other waypoint in both languages', () => {
      for (const named of [course, ...course.waypoints.filter(({ stamp }) => !stamp)]) {
        expect(named).toMatchObject({ name: TEXT, nameEn: TEXT });
      }
    });
  });
}
