// A rule whose pattern matches nothing reports nothing, so a clean lint run does not verify it.
import {spawnSync} from 'node:child_process';

const SCREEN_PATH = 'src/screens/ExampleScreen.jsx';

// ESLint runs in its own process: loaded into Jest, the literal string rule reports other errors.
function listRejectedLines({filePath, lines, ruleId}) {
  const {stdout} = spawnSync(
    'node_modules/.bin/eslint',
    ['--format=json', '--stdin', `--stdin-filename=${filePath}`],
    {input: lines.join('\n'), encoding: 'utf8'},
  );
  const [{messages}] = JSON.parse(stdout);
  return messages.filter(message => message.ruleId === ruleId).map(({line}) => lines[line - 1]);
}

test.each([
  ['index.js', ['./dev', './dev/fakePush']],
  ['src/App.jsx', ['../dev/preview/previewServices', 'lucide-react-native']],
  [
    'src/screens/Home/Example.jsx',
    ['../../../dev/preview/main', '../../navigation/AppNavigator', '../../store/sync/syncThunks'],
  ],
  ['src/components/Example.jsx', ['../../dev', '../screens/Home/DayBars', '../api/client']],
  ['src/store/sync/example.js', ['../../../dev/fakeBilling', '../../components/Button']],
  ['src/scoring/example.js', ['../../jest/weatherBuilders', '../store', '../screens/HomeScreen']],
])('%s must not import %j', (filePath, sources) => {
  const lines = sources.map(source => `import '${source}';`);

  expect(listRejectedLines({filePath, lines, ruleId: 'no-restricted-imports'})).toEqual(lines);
});

test.each([
  [
    'a colour literal',
    'no-restricted-syntax',
    [
      "color = '#2450DB';",
      "color = 'hsl(0, 0%, 0%)';",
      'color = `rgba(0, 0, 0, ${opacity})`;',
      "style = {boxShadow: '0 2px 8px #000'};",
      "style = {backgroundColor: 'white'};",
    ],
  ],
  [
    'a literal string',
    'i18next/no-literal-string',
    [
      '<Text>Saved roads</Text>;',
      '<Button label="Save" />;',
      '<ListRow description="Read-only" />;',
      '<Confirmation confirmLabel="Delete" />;',
    ],
  ],
  ['a dynamic import', 'no-restricted-syntax', ["require('../../dev');", "import('../../dev');"]],
  ['a browser branch', 'no-restricted-syntax', ["isWeb = Platform.OS === 'web';"]],
  ['a development branch', 'no-restricted-globals', ['isDebug = __DEV__;']],
  ['a method that Hermes lacks', 'no-restricted-properties', ['[2, 1].toSorted();']],
])('a screen must not have %s', (_description, ruleId, lines) => {
  expect(listRejectedLines({filePath: SCREEN_PATH, lines, ruleId})).toEqual(lines);
});
