import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const NON_RELEASE_MODULES = [
  '**/dev/**',
  '**/test/**',
  '**/scripts/**',
  '**/bench/**',
];

function restrictImports(files, upperLayers) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...NON_RELEASE_MODULES, ...upperLayers],
              message:
                'Imports stay inside src/ and go one way: routes, service, repository and rules, content.',
            },
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['dist', 'build']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(
    ['src/modules/**'],
    ['*.routes.ts', '*.service.ts', '*.repository.ts'],
  ),
  restrictImports(['src/modules/**/*.service.ts'], ['*.routes.ts']),
  restrictImports(['src/modules/**/*.routes.ts'], ['*.repository.ts']),
  restrictImports(['src/content/**'], ['**/modules/**', '**/database/**']),
);
