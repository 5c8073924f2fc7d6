import type { Tally } from './catalog-merge';
import { songsUnder } from './chart-files';
import { importSongs } from './import';
import type { Feature } from '../../context';

const describe = ({ added, updated, unchanged }: Tally) =>
  `${added} added, ${updated} updated, ${unchanged} unchanged`;

export const songsAdmin: Feature['admin'] = (program, connect) => {
  program
    .command('songs')
    .description('Manage the public catalog')
    .command('import')
    .description('Add or update songs from chart files, folders and zips')
    .argument('<path...>')
    .action(async (paths: string[]) => {
      let refused = 0;
      const tally = await importSongs(await connect(), paths.map(songsUnder), {
        onProgress: (soFar) => console.log(`So far: ${describe(soFar)}`),
        onFault(file, fault) {
          refused++;
          console.error(`${file}: ${fault}`);
        },
      });
      console.log(`${describe(tally)}, ${refused} refused`);
      if (refused > 0) process.exitCode = 1;
    });
};
