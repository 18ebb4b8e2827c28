import { RuleTester } from 'eslint';
import rule from '../../../scripts/noMutableReadInRender';

const createComponent = (body: string, directive = '') =>
  `function Row({ id, ids }) { ${directive} const { account, database, dependencies } = useServices(); ${body} }`;

const ruleTester = new RuleTester({ languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } });

ruleTester.run('no-mutable-read-in-render', rule, {
  valid: [
    createComponent('useEffect(() => database.getTable("notes").get(id));'),
    createComponent('const onPress = () => saveNote(database, dependencies.clock.now()); return onPress;'),
    createComponent('return useSubscription(database.getTable("notes"), () => readNote(database, id));'),
    createComponent('return <Button onPress={() => saveNote(database)} />;'),
    createComponent('return formatOwner(account.userId, database.ownerId);'),
    createComponent('return dependencies.clock.now();', '"use no memo";'),
  ],
  invalid: [
    'return readNote(database, id);',
    'return describeNote({ database }, id);',
    'const { clock } = dependencies; return clock.now();',
    'const notes = database.getTable("notes"); return ids.map((noteId) => notes.get(noteId));',
    'function renderTitle() { return readNote(database, id).title; } return renderTitle();',
    'return useMemo(() => readNote(database, id), [database, id]);',
    'return <List renderItem={(noteId) => readNote(database, noteId)} />;',
    'const findItems = useCallback(() => listNotes(database), []); return <List findItems={findItems} />;',
  ].map((body) => ({ code: createComponent(body), errors: 1 })),
});
