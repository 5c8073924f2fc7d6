import { bcv_parser as Parser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as spanish from 'bible-passage-reference-parser/esm/lang/es.js';
import * as portuguese from 'bible-passage-reference-parser/esm/lang/pt.js';

const OPTIONS = {
  invalid_passage_strategy: 'include',
  invalid_sequence_strategy: 'include',
  osis_compaction_strategy: 'bc',
  consecutive_combination_strategy: 'separate',
  single_chapter_1_strategy: 'chapter',
} as const;

export const createParsers = () => ({
  es: new Parser(spanish).set_options(OPTIONS),
  pt: new Parser(portuguese).set_options(OPTIONS),
});
