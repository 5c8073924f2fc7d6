import { KB, MB } from '@salterio/core/bytes';
import * as limits from '@salterio/core/rules/chart';

import type { chart as spanish } from '../es/chart';

export const chart: typeof spanish = {
  key: 'Tom',
  original: 'Original',
  lyricsOnly: 'Só a letra',
  instruments: { guitar: 'Violão', piano: 'Piano', keyboard: 'Teclado' },
  notations: { letters: 'C D E', solfege: 'Dó Ré Mi', nashville: 'Nashville' },
  refusal: {
    empty: 'Não contém nenhuma música.',
    tooLarge: `Tem mais de ${limits.MAX_CHART_BYTES / KB} KB. Divida em arquivos menores.`,
    tooManySongs: `Tem mais de ${limits.MAX_SONGS_PER_FILE} músicas. Divida em vários arquivos.`,
    binary: 'Não é um arquivo de texto. Se for um PDF ou Word, copie o texto e cole.',
    badXml: 'O arquivo XML está danificado. Exporte de novo.',
    unknownFormat: 'Formato desconhecido. Use texto, ChordPro, OnSong, OpenSong ou OpenLyrics.',
    badZip: 'O zip está danificado ou tem senha.',
    nestedZip: 'É um zip dentro de outro. Descompacte primeiro.',
    zipTooLarge: `O zip tem mais de ${limits.MAX_ZIP_BYTES / MB} MB, ou ${limits.MAX_ZIP_UNPACKED_BYTES / MB} MB descompactado.`,
    zipTooManyFiles: `O zip tem mais de ${limits.MAX_ZIP_ENTRIES} arquivos.`,
  },
};
