const { existsSync } = require('node:fs');
const path = require('node:path');

const COMPONENTS = path.join(__dirname, '..', 'components');

/**
 * A Babel plugin. Metro takes all that a folder's index names, so this reads
 * `import { Button } from './global/index.js'` as `import Button from './global/Button.jsx'`.
 */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(statement, { filename }) {
      const { source, specifiers } = statement.node;
      const resolve = file => path.resolve(filename, '..', file);
      const isIndex = /^\..*\/index\.js$/.test(source.value);
      if (!isIndex || !resolve(source.value).startsWith(COMPONENTS)) return;

      statement.replaceWithMultiple(
        specifiers.map(({ imported, local }) => {
          const file = source.value.replace(
            /index\.js$/,
            `${imported.name}.jsx`,
          );
          if (!existsSync(resolve(file)))
            throw statement.buildCodeFrameError(
              `${imported.name} must be the default export of ${file}`,
            );
          return types.importDeclaration(
            [types.importDefaultSpecifier(local)],
            types.stringLiteral(file),
          );
        }),
      );
    },
  },
});
