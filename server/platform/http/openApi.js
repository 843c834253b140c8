import swagger from '@fastify/swagger';
import {errorResponseSchema} from '@vitrina/contract';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

const SECURITY_BY_ACCESS = {public: [], player: [{playerToken: []}]};

export function registerOpenApi(app) {
    app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: {title: 'Vitrina API', version: '1'},
            components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}, playerToken: {type: 'http', scheme: 'bearer'}}},
        },
        transform: (operation) =>
            jsonSchemaTransform({
                ...operation,
                schema: {
                    ...operation.schema,
                    response: {...operation.schema?.response, default: errorResponseSchema},
                    security: SECURITY_BY_ACCESS[operation.route.config?.access] ?? [{accessToken: []}],
                },
            }),
    });
}
