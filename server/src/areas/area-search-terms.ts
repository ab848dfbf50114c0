import { type AreaId, AREAS } from './areas';

/** Spanish and unhyphenated spellings of the names in `AREAS`. */
const ALTERNATIVE_SPELLINGS: Partial<Record<AreaId, string[]>> = {
  'ciutat-vella': ['Ciudad Vieja', 'El Carmen', 'La Seo'],
  'l-eixample': ['Ensanche', 'Ruzafa'],
  extramurs: ['Extramuros', 'El Botánico', 'La Pechina'],
  'la-saidia': ['La Zaidía', 'Marchalenes'],
  'el-pla-del-real': ['Exposición'],
  patraix: ['San Isidro'],
  jesus: ['San Marcelino', 'La Cruz Cubierta'],
  'quatre-carreres': ['Ciudad de las Artes', 'Monteolivete'],
  'poblats-maritims': ['Poblados Marítimos', 'El Cabañal', 'Malvarrosa', 'Malvarosa', 'El Grao'],
  'camins-al-grau': ['Caminos al Grao', 'Ayora'],
  algiros: ['Ciudad Jardín'],
  rascanya: ['Rascaña'],
  benicalap: ['Ciudad Fallera'],
  'pobles-del-nord': ['Poblados del Norte'],
  'pobles-de-l-oest': ['Poblados del Oeste'],
  'pobles-del-sud': ['Poblados del Sur'],
};

/** Returns the names by which a search finds the plans of an area. */
export function getAreaSearchTerms(areaId: AreaId): string[] {
  return AREAS.filter((area) => area.id === areaId).flatMap((area) => [
    area.name,
    ...area.neighbourhoods,
    ...(ALTERNATIVE_SPELLINGS[areaId] ?? []),
  ]);
}
