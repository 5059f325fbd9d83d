import { filesIn, inPackage, read } from './testing/project';

test('the installed PDF library logs neither the page nor the options that hold it', () => {
  const logged = ['android/src', 'ios']
    .flatMap((folder) => filesIn(inPackage('react-native-html-to-pdf', folder)))
    .filter((file) => /\.(kt|java|mm?|swift)$/.test(file))
    .flatMap((file) => read(file).match(/\b(Log\.\w|println|NSLog|RCTLog\w*)\(.*/g) ?? []);
  expect(logged).not.toEqual([]);
  // Kotlin puts a value into a string with `$`, and otherwise it follows the string.
  expect(logged.filter((call) => /(\$\{?|"\s*[+,].*)\w*(options|html)/i.test(call))).toEqual([]);
});
