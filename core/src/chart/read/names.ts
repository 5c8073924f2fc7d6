import { foldText } from '../../text/fold';

const ENSEMBLE =
  /^(?:minist[eé]rio|grupo|banda|coral|d[uú]o|dupla|tr[ií]o|[cq]uarteto|conjunto|comunidade?|rondalla|orquest?ra|mariachi|vocal|cantores|colec?tivo|los hermanos|himnario|hinário|pra?\.|pe\.|hn[oa]s?\.) | (?:&|feat\.?|ft\.|part\.) |(?:worship|band|music|(?<!\b(?:a|la|mi|tu|tua|minha|de)) música|tradicional|popular|an[oóô]nimo|desconocido|desconhecido)$/i;

/** Common given names, but for those that songs are named after. */
const GIVEN_NAMES = new Set(
  (
    'abel adriana alberto alejandro alex aline amanda ana anderson andre andrea andres antonio ' +
    'beatriz bruna bruno camila carlos carmen carolina cesar christine claudia cristian cristina ' +
    'daniel daniela danilo danny davi david diego edgar eduardo elena eli elias eliseu enrique ' +
    'esteban ester evan fabio felipe fernanda fernando francisco gabriel gabriela gerson gilberto ' +
    'guilherme gustavo hector hugo ingrid irene isabel isadora isaias ivan jaime javier joao joel ' +
    'jonathan jorge jose josue juan julia juliana juliano julio laura leandro leonardo lidia lilly ' +
    'lucas lucia luis luiz manuel marcela marcelo marco marcos mariana mario marta martin mateo ' +
    'mateus miguel nelson oscar pablo patricia paula paulo pedro priscila rafael ramon raquel raul ' +
    'regis renato ricardo roberto rodrigo ruben ruth samuel sandra sara sarah sergio silvia sofia ' +
    'teresa thiago tiago tomas vanessa victor vitor'
  ).split(' '),
);

/** Common family names, but for those that are also words. */
const FAMILY_NAME = new RegExp(
  ' (?:alvarez|diaz|dominguez|fernandez|garcia|gomez|gonzalez|gutierrez|hernandez|herrera|jimenez|' +
    'lopez|martinez|medina|mendez|mendoza|morales|ortiz|perez|ramirez|rodriguez|ruiz|sanchez|vargas|' +
    'vazquez|almeida|alves|araujo|barbosa|barros|cardoso|carvalho|fernandes|ferreira|freitas|gomes|' +
    'goncalves|lopes|martins|mendes|nunes|oliveira|pereira|rodrigues|silva|soares|sou[sz]a|tavares)$',
);

const CAPITALISED = /^\S+(?: [A-ZÀ-Ý]\S*){1,2}$/;
const SMALL_WORD =
  /(?:^| )(?:el|la|en|tu|mi|al|del|y|un|una|o|a|e|é|es|em|no|na|teu|tua|meu|minha|que|por|para|con|com|de|do|da) /i;
const LOWER_CASE_NOUN = / [a-zà-ÿ]{4}/;

export const SURELY_A_NAME = 4;

/** Higher for text that looks more like a person or a group than like a title. */
export function nameLikeness(text: string): number {
  if (ENSEMBLE.test(text)) return SURELY_A_NAME;
  if (LOWER_CASE_NOUN.test(text) && text !== text.toLowerCase()) return -2;
  const folded = foldText(text);
  const [first, second] = folded.split(' ');
  if (second && GIVEN_NAMES.has(first)) return SURELY_A_NAME;
  if (!CAPITALISED.test(text) || SMALL_WORD.test(text)) return 0;
  if (FAMILY_NAME.test(folded)) return SURELY_A_NAME;
  return text === text.toUpperCase() ? 0.5 : 1;
}
