import { writeFile } from 'node:fs/promises';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Dependencies } from '../src/dependencies.ts';
import { openApiPlugin } from '../src/plugins/openApi.ts';
import { ROUTE_MODULES } from '../src/routes.ts';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);
const REFERENCE_PATTERN = /(?<=#\/components\/schemas\/)\w+/g;

interface OpenApiDocument {
  paths: object;
  components: { schemas: Record<string, object> };
}

function listReferencedNames(node: unknown): string[] {
  return JSON.stringify(node).match(REFERENCE_PATTERN) ?? [];
}

/** The type provider emits an input and an output variant of every schema; most routes use one. */
function removeUnusedSchemas({ paths, components }: OpenApiDocument): void {
  const usedNames = new Set(listReferencedNames(paths));
  for (const name of usedNames) {
    listReferencedNames(components.schemas[name]).forEach(nestedName =>
      usedNames.add(nestedName),
    );
  }
  const usedSchemas = Object.entries(components.schemas).filter(([name]) =>
    usedNames.has(name),
  );
  components.schemas = Object.fromEntries(
    usedSchemas.sort(([first], [second]) => first.localeCompare(second, 'en')),
  );
}

const app = Fastify()
  .setValidatorCompiler(validatorCompiler)
  .setSerializerCompiler(serializerCompiler);
app.register(openApiPlugin);
for (const routeModule of ROUTE_MODULES) {
  // Only the handlers read the dependencies, and none of them runs here.
  app.register(routeModule, {} as Dependencies);
}
await app.ready();

const document = app.swagger() as OpenApiDocument;
removeUnusedSchemas(document);
await writeFile(OUTPUT_FILE, `${JSON.stringify(document, null, 2)}\n`);
