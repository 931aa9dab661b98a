/** Parses Kotlin and Swift, which cannot be compiled here. This finds slips of syntax only. */
import path from 'node:path';

import { MODULES } from './project.js';

const GRAMMARS = {
    kotlin: '@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm',
    swift: '@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm',
};

let runtimes = 0;

export async function parse(language, source) {
    // The Swift grammar misreads `#if` in a runtime that has been used, so each parse has its own.
    const runtime = `${import.meta.resolve('web-tree-sitter')}?${++runtimes}`;
    const { Language, Parser } = await import(runtime);
    await Parser.init();
    const grammar = await Language.load(path.join(MODULES, GRAMMARS[language]));
    return new Parser().setLanguage(grammar).parse(source).rootNode;
}

/** The statements of the function `name`, each on one line, without comments. */
export function statementsOf(root, name) {
    const declaration = root
        .descendantsOfType('function_declaration')
        .find((node) => node.childForFieldName('name').text === name);
    const [block] = declaration.descendantsOfType(['block', 'statements']);
    return block.namedChildren
        .filter(({ type }) => !type.includes('comment'))
        .map(({ text }) => text.replace(/\s+/g, ' '));
}
