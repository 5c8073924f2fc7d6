import type { Probe } from './lines';

const NAMES = ['chart', 'passage', 'pitch', 'follow'];
const [name, ...args] = process.argv.slice(2);

if (!NAMES.includes(name)) {
  console.error(`Usage: npm run -s probe -- ${NAMES.join('|')} …`);
  process.exit(2);
}

// npm runs scripts from the project's root; paths mean what they meant where they were typed.
process.chdir(process.env.INIT_CWD ?? '.');

const { probe }: { probe: Probe } = await import(`./${name}.ts`);
for await (const line of probe(args)) console.log(JSON.stringify(line));
