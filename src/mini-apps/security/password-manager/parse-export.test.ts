import { parseExport } from './parse-export';

const LASTPASS_HEADER = 'url,username,password,totp,extra,name,grouping,fav\n';

it('keeps commas, quotes, a backslash and outer spaces in a password', () => {
  expect(
    parseExport(
      `${LASTPASS_HEADER}https://example.com,007," a,""b""\\ ",,"one\ntwo",Example,Work,0\n`,
    ).credentials,
  ).toMatchObject([
    {
      site: 'https://example.com',
      username: '007',
      password: ' a,"b"\\ ',
      notes: 'one\ntwo',
    },
  ]);
});

it.each([
  [
    'Bitwarden',
    'folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp\n,,login,A,,,0,a.test,mia,pw,',
  ],
  ['Chrome', 'name,url,username,password,note\nA,a.test,mia,pw'],
  [
    'Firefox',
    '"url","username","password","httpRealm"\r\n"a.test","mia","pw",\r\n',
  ],
  ['Apple', 'Title,URL,Username,Password,Notes,OTPAuth\nA,a.test,mia,pw,,'],
  [
    'KeePassXC',
    '"Group","Title","Username","Password","URL","Notes"\n"Root","A","mia","pw","a.test",""',
  ],
  ['1Password', 'title,notes,username,password,url\nA,,mia,pw,a.test'],
  [
    'a spreadsheet with semicolons and a title',
    'My logins\n\nURL;Username; Password\na.test;mia;pw\n;;\n',
  ],
  [
    'Bitwarden JSON',
    '{"items":[{"type":1,"name":"A","notes":null,"login":{"uris":[{"uri":"a.test"}],"username":"mia","password":"pw"}}]}',
  ],
])('reads the export of %s', (_name, text) => {
  expect(parseExport(text)).toMatchObject({
    credentials: [{ site: 'a.test', username: 'mia', password: 'pw' }],
    skipped: [],
  });
});

it('lists skipped rows with their reason', () => {
  expect(
    parseExport(
      `${LASTPASS_HEADER}http://sn,,,,text,Note,,0\na.test,mia,,,,A,,0\nb.test,mia,p,w,,,B,,0`,
    ).skipped.map(({ rowNumber, reason }) => [rowNumber, reason]),
  ).toEqual([
    [2, 'notLogin'],
    [3, 'noPassword'],
    [4, 'malformed'],
  ]);
});

it('warns of an HTML entity without replacing it', () => {
  expect(
    parseExport(`${LASTPASS_HEADER}a.test,mia,a&amp;b,,,A,,0`),
  ).toMatchObject({
    credentials: [{ password: 'a&amp;b' }],
    hasHtmlEntities: true,
  });
});

it('keeps a one-time secret in the notes', () => {
  expect(
    parseExport(`${LASTPASS_HEADER}a.test,mia,pw,JBSWY3DP,,A,,0`).credentials[0]
      .notes,
  ).toBe('TOTP: JBSWY3DP');
});

it.each([
  ['{"encrypted":true}', 'encrypted_file'],
  ['{"items"', 'unknown_file'],
  ['url, password\na, b', 'padded_cells'],
  ['a,b\n1,2', 'unknown_file'],
  ['url,password\na,"b\nc,d', 'unbalanced_quotes'],
])('refuses %j with %s', (text, code) => {
  expect(() => parseExport(text)).toThrow(code);
});

it('reads mixed line ends, and keeps those inside quotes', () => {
  const { credentials } = parseExport(
    'url,password\r\na,p"1\nb,p2\r\nc,"p\r\n3"\rd,p4',
  );
  expect(credentials.map(({ password }) => password)).toEqual([
    'p"1',
    'p2',
    'p\r\n3',
    'p4',
  ]);
});
