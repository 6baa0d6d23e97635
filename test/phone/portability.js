import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { listCaptures, readText } from './support.js';

const REACT_NATIVE_DIRECTORY = 'node_modules/react-native';

const nativeExports = listCaptures(
  readText(`${REACT_NATIVE_DIRECTORY}/index.js`),
  /^ {2}get (\w+)\(/gm
);
const nativeStyleNames = listCaptures(
  readText(`${REACT_NATIVE_DIRECTORY}/Libraries/Components/View/ReactNativeStyleAttributes.js`),
  /^ {2}(\w+):/gm
);

const matchAny = (names) => `/^(${names.join('|')})$/`;
const STYLE_PROPERTY =
  'CallExpression[callee.object.name=StyleSheet] > ObjectExpression > Property > ObjectExpression > Property';

const MESSAGES_BY_SELECTOR = {
  [`ImportDeclaration[source.value="react-native"] > ImportSpecifier[imported.name!=${matchAny(nativeExports)}]`]:
    'Only react-native-web has this export.',
  [`${STYLE_PROPERTY}[key.name!=${matchAny(nativeStyleNames)}]`]:
    'React Native ignores this style.',
  [`${STYLE_PROPERTY} > Literal[value=/^(fixed|sticky|grid|block|calc.*|[\\d.]+(px|r?em|v[hw]))$/]`]:
    'React Native refuses this CSS value.',
  'JSXOpeningElement > JSXIdentifier[name=/^[a-z]/]': 'React Native has no DOM elements.',
  'MemberExpression[object.name=Intl][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]':
    'Hermes lacks this Intl constructor.',
  'CallExpression[callee.property.name=/^(toSorted|formatRange|formatRangeToParts)$/]':
    'Hermes lacks this method.',
  'CallExpression[callee.name=memo] CallExpression[callee.name=/^use(EffectEvent|BackHandler)$/]':
    'Inside memo(), React 19.2 keeps the callback of the first render.',
  'JSXOpeningElement[name.name=Modal]:not(:has(JSXAttribute[name.name=supportedOrientations]))':
    'An iPhone shows this modal in portrait only. Use ModalBackdrop.',
};

test('the app uses nothing that works only in a browser', async () => {
  const restrictions = Object.entries(MESSAGES_BY_SELECTOR).map(([selector, message]) => ({
    selector,
    message,
  }));
  const eslint = new ESLint({
    overrideConfig: { rules: { 'no-restricted-syntax': ['error', ...restrictions] } },
    ruleFilter: ({ ruleId }) => ['no-restricted-syntax', 'no-undef'].includes(ruleId),
  });
  const results = ESLint.getErrorResults(
    await eslint.lintFiles(['index.js', 'App.jsx', 'src', 'domain'])
  );
  const problems = results.flatMap(({ filePath, messages }) =>
    messages.map(({ line, message }) => `${filePath}:${line} ${message}`)
  );
  assert.deepEqual(problems, []);
});
