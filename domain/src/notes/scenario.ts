import { z } from 'zod';

export const scenarioSchema = z.enum(['lecture', 'meeting', 'visit', 'memo', 'imported']);
export type Scenario = z.infer<typeof scenarioSchema>;
