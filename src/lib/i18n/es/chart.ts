import { KB, MB } from '@salterio/core/bytes';
import * as limits from '@salterio/core/rules/chart';

export const chart = {
  key: 'Tono',
  original: 'Original',
  lyricsOnly: 'Solo letra',
  instruments: { guitar: 'Guitarra', piano: 'Piano', keyboard: 'Teclado' },
  notations: { letters: 'C D E', solfege: 'Do Re Mi', nashville: 'Nashville' },
  refusal: {
    empty: 'No contiene ninguna canción.',
    tooLarge: `Pesa más de ${limits.MAX_CHART_BYTES / KB} KB. Divídelo en archivos más pequeños.`,
    tooManySongs: `Tiene más de ${limits.MAX_SONGS_PER_FILE} canciones. Divídelo en varios archivos.`,
    binary: 'No es un archivo de texto. Si es un PDF o un Word, copia su texto y pégalo.',
    badXml: 'El archivo XML está dañado. Expórtalo de nuevo.',
    unknownFormat: 'Formato desconocido. Usa texto, ChordPro, OnSong, OpenSong u OpenLyrics.',
    badZip: 'El zip está dañado o tiene contraseña.',
    nestedZip: 'Es un zip dentro de otro. Descomprímelo primero.',
    zipTooLarge: `El zip pesa más de ${limits.MAX_ZIP_BYTES / MB} MB, o ${limits.MAX_ZIP_UNPACKED_BYTES / MB} MB al descomprimirlo.`,
    zipTooManyFiles: `El zip tiene más de ${limits.MAX_ZIP_ENTRIES} archivos.`,
  },
};
