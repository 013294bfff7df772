import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

export default defineConfig(
	globalIgnores(['android', 'ios', 'server', 'output', 'coverage', 'src/api/generated']),
	js.configs.recommended,
	typescript.configs.recommended,
	{
		rules: {
			eqeqeq: 'error',
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/no-unused-vars': [
				'error',
				{ argsIgnorePattern: '^_', ignoreRestSiblings: true }
			]
		}
	},
	{ files: ['src/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
	{
		files: ['index.js', 'src/**'],
		ignores: ['**/*.test.*', 'src/test/**'],
		rules: {
			'no-console': 'error',
			'no-restricted-imports': [
				'error',
				{
					paths: [
						{
							name: 'react-native',
							importNames: ['StatusBar'],
							message: "Use the stack's statusBarStyle option, which Info.plist is configured for."
						}
					],
					patterns: [{ group: ['**/dev/**'], message: 'Release code must not import dev/.' }]
				}
			],
			'no-restricted-syntax': [
				'error',
				{
					selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
					message: 'Pass a stand-in from dev/ instead of branching on the web platform.'
				}
			]
		}
	},
	{
		files: ['*.config.js', 'dev/*.js', 'dev/jest/**', '**/*.test.*'],
		languageOptions: { globals: { ...globals.node, ...globals.jest } },
		rules: { '@typescript-eslint/no-require-imports': 'off' }
	}
)
