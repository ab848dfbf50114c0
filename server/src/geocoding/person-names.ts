/** Titles and professions, which the street register and its users include inconsistently. */
const TITLES = new Set(
  `actor actriu actriz advocat abogado alcalde almirall almirante arabista arquebisbe arzobispo
  arquitecte arquitecto beat beato bisbe obispo botanic botanico canonge canonigo cantant cantante
  capita capitan cardenal catedratic catedratico ceramista compositor cronista dibuixant dibujante
  diputat diputado doctor doctora don dona editor enginyer ingeniero erudit erudito escriptor
  escritor escriptora escritora escultor fotograf fotografo fra fray general gravador grabador
  historiador horticultor humanista impressor impresor literat literato magistrat magistrado mestre
  maestro mestra maestra metge medico miniaturista mossen mosen music musico na naturalista
  organista pare padre parroco pedagog pedagogo periodista pianista pintor pintora poeta poetessa
  poetisa professor profesor rector reverend reverendo sor taquigraf taquigrafo tenor`.split(/\s+/),
);

const NOBLE_RANKS = new Set('baro baron comte conde duc duque marques rei rey'.split(' '));

/** Common given names, each with its Valencian and Spanish forms. */
const GIVEN_NAME_FORMS = new Map(
  `adolf/adolfo agnes/ines agusti/agustin albert/alberto alexandre/alejandro alfons/alfonso
  alfred/alfredo alvar/alvaro amadeu/amadeo andreu/andres angel anna/ana antoni/antonio
  arnau/arnaldo artur/arturo benet/benito bernat/bernardo blai/blas carles/carlos carme/carmen
  cristofol/cristobal daniel diego dolors/dolores domenec/domingo eduard/eduardo emili/emilio
  empar/amparo enric/enrique ernest/ernesto esteve/esteban eugeni/eugenio eugenia evarist/evaristo
  felip/felipe feliu/felix ferran/fernando francesc/francisco frederic/federico gaspar
  goncal/gonzalo gregori/gregorio guillem/guillermo ignasi/ignacio isabel isidre/isidro
  jacint/jacinto jaume/jaime jeroni/jeronimo jesus joan/juan joaquim/joaquin jordi/jorge josep/jose
  juli/julio julia/julian llorenc/lorenzo lluis/luis manuel manuela margarida/margarita maria
  mariano mateu/mateo merce/mercedes miquel/miguel nicolau/nicolas pasqual/pascual pau/pablo
  pere/pedro pilar rafael ramon ricard/ricardo robert/roberto roderic/rodrigo salvador santiago
  tomas vicent/vicente victor xavier/javier`
    .split(/\s+/)
    .map((entry) => entry.split('/'))
    .flatMap((forms) => forms.map((form) => [form, forms] as const)),
);

export function isTitle(word: string): boolean {
  return TITLES.has(word);
}

export function isNobleRank(word: string): boolean {
  return NOBLE_RANKS.has(word);
}

export function isGivenName(word: string): boolean {
  return GIVEN_NAME_FORMS.has(word);
}

export function listGivenNameForms(word: string): string[] {
  return GIVEN_NAME_FORMS.get(word) ?? [];
}
