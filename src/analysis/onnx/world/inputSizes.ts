import { z } from 'zod';

import type { PackModels } from '../packModels';

const size = z.object({ width: z.int().positive(), height: z.int().positive() });
const inputsSchema = z.object({ detector: size, embedder: size });

/** These depend on which models the pack was built from. */
export const readInputSizes = (models: PackModels) => models.json('inputs', inputsSchema);
