// Exports server/openapi.json and regenerates src/generated from the server's files.
import {execFileSync} from 'node:child_process';
import {copyFileSync, mkdirSync, writeFileSync} from 'node:fs';
import {pathToFileURL} from 'node:url';
import generateTypes, {astToString} from 'openapi-typescript';

mkdirSync('src/generated', {recursive: true});
copyFileSync('server/dryline/catalog/roads.json', 'src/generated/catalogRoads.json');
copyFileSync('server/dryline/scoring/parameters.json', 'src/generated/scoringParameters.json');

execFileSync('.venv/bin/python', ['-m', 'scripts.export_openapi'], {
  cwd: 'server',
  stdio: 'inherit',
});
const types = await generateTypes(pathToFileURL('server/openapi.json'));
writeFileSync('src/generated/api.d.ts', astToString(types));
