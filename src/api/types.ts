/** Short names for the generated API types. */
import type { components } from './schema.generated';

export type Schemas = components['schemas'];
export type User = Schemas['User'];
export type Plan = Schemas['Plan'];
export type PlanId = Plan['id'];
export type AiJob = Schemas['AiJob'];
export type AiToolId = AiJob['miniAppId'];

type InputByToolId = {
  [Request in Schemas['CreateAiJobRequest'] as Request['miniAppId']]: Request['input'];
};
type ResultByToolId = {
  [Job in AiJob as Job['miniAppId']]: NonNullable<Job['result']>;
};
export type AiInput<Id extends AiToolId> = InputByToolId[Id];
export type AiResult<Id extends AiToolId> = ResultByToolId[Id];
