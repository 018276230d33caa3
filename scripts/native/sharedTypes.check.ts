// Compares the Swift types that cross the JSON boundary with their TypeScript declarations.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import ts from 'typescript';
import type { Node } from 'web-tree-sitter';
import { parseSource } from './sourceFiles';

/** Maps each type's name to its fields, and each field to a description such as `string[]`. */
type TypeShapes = Record<string, Record<string, string>>;

const SWIFT_SCALARS: Record<string, string> = {
  String: 'string',
  URL: 'string',
  Int: 'number',
  Double: 'number',
  Bool: 'boolean',
};

function describeUnion(members: string[]): string {
  return [...members].sort().join(' | ');
}

function readTypeScriptShapes(path: string, typeNamePattern: RegExp): TypeShapes {
  const program = ts.createProgram([path], { strict: true, types: [], skipLibCheck: true });
  const checker = program.getTypeChecker();
  const declarations = (program.getSourceFile(path)?.statements ?? [])
    .flatMap((node) =>
      ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node) ? [node] : [],
    )
    .filter((node) => typeNamePattern.test(node.name.text));

  function describeField(field: ts.Symbol): [string, string] {
    const typeText = checker.typeToString(checker.getTypeOfSymbol(field));
    return [field.name, describeUnion(typeText.split(' | '))];
  }

  return Object.fromEntries(
    declarations.map((node) => [
      node.name.text,
      Object.fromEntries(checker.getTypeAtLocation(node).getProperties().map(describeField)),
    ]),
  );
}

function listSwiftTypeMembers(typeText: string, structNode: Node): string[] {
  if (typeText.endsWith('?')) {
    return [...listSwiftTypeMembers(typeText.slice(0, -1), structNode), 'null'];
  }
  if (typeText.startsWith('[')) return [`${typeText.slice(1, -1)}[]`];
  const enumNode = structNode
    .descendantsOfType('class_declaration')
    .find((node) => node.id !== structNode.id && getName(node) === typeText);
  if (!enumNode) return [SWIFT_SCALARS[typeText] ?? typeText];
  return enumNode
    .descendantsOfType('enum_entry')
    .flatMap((entry) => entry.childrenForFieldName('name').map(({ text }) => `"${text}"`));
}

function getName(node: Node): string {
  return node.childForFieldName('name')?.text ?? '';
}

async function readSwiftShapes(path: string): Promise<TypeShapes> {
  const root = await parseSource(path, 'swift');
  const structNodes = root.children.filter(
    (node) => node.childForFieldName('declaration_kind')?.text === 'struct',
  );
  return Object.fromEntries(
    structNodes.map((structNode) => {
      const fields = structNode.descendantsOfType('property_declaration').map((property) => {
        const [annotation] = property.descendantsOfType('type_annotation');
        const typeText = annotation ? getName(annotation) : '';
        return [getName(property), describeUnion(listSwiftTypeMembers(typeText, structNode))];
      });
      return [getName(structNode), Object.fromEntries(fields)];
    }),
  );
}

test('the Swift snapshot types have the fields and types that TypeScript writes', async () => {
  assert.deepEqual(
    await readSwiftShapes('ios/Shared/WidgetSnapshot.swift'),
    readTypeScriptShapes('src/domain/widgets/widgetSnapshot.ts', /^Widget/),
  );
});

test('the Swift shared-text entry has the fields and types that TypeScript reads', async () => {
  assert.deepEqual(
    await readSwiftShapes('ios/Shared/SharedTextQueue.swift'),
    readTypeScriptShapes('src/specs/NativeSharedText.ts', /^SharedTextEntry$/),
  );
});
