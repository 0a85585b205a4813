import {
  MAX_DEFINITION_LENGTH,
  MAX_LEMMA_LENGTH,
  MAX_NEIGHBOR_COUNT,
  MIN_LINK_SCORE,
} from '@phrasetrail/corpus';
import {z} from 'zod';

const definitionSchema = z.string().max(MAX_DEFINITION_LENGTH);
const fallbackDefinitionSchema = definitionSchema
  .default('')
  .meta({description: 'Used if the lexicon lacks the lemma.'});

export const linksRequestSchema = z
  .object({
    lemma: z.string().trim().min(1).max(MAX_LEMMA_LENGTH),
    definitionZh: fallbackDefinitionSchema,
    definitionEn: fallbackDefinitionSchema,
  })
  .meta({id: 'LinksRequest'});

const neighborSchema = z
  .object({
    lemma: z.string(),
    score: z.number().min(MIN_LINK_SCORE).max(1),
    isOpposite: z.boolean(),
    definitionZh: definitionSchema,
    definitionEn: definitionSchema,
  })
  .meta({id: 'Neighbor'});

export const linksSchema = z
  .object({
    definitionZh: definitionSchema,
    definitionEn: definitionSchema,
    neighbors: z.array(neighborSchema).max(MAX_NEIGHBOR_COUNT).meta({
      description: "The user's Phrases first, then entries of the lexicon.",
    }),
  })
  .meta({id: 'Links'});

export type Neighbor = z.output<typeof neighborSchema>;
export type Links = z.output<typeof linksSchema>;
