import type { ConditionalSchemaConverter, JSONSchema } from '@orpc/openapi';
import { contract } from '@standup/contract';
import type { GenericSchema } from 'valibot';

export async function describeApi(): Promise<object> {
  const { OpenAPIGenerator } = await import('@orpc/openapi');
  const { toJsonSchema } = await import('@valibot/to-json-schema');
  const valibot: ConditionalSchemaConverter = {
    condition: (schema) => schema?.['~standard'].vendor === 'valibot',
    convert(schema, { strategy }) {
      const { $schema: _, ...described } = toJsonSchema(schema as GenericSchema, {
        typeMode: strategy,
        errorMode: 'ignore',
      });
      return [true, described as JSONSchema];
    },
  };
  return new OpenAPIGenerator({ schemaConverters: [valibot] }).generate(contract, {
    info: { title: 'Team Standup Tracker', version: '1' },
    security: [{ token: [] }],
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  });
}
