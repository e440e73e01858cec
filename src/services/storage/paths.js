// Paths are relative because iOS moves the app's container on update. An entry is a direct child
// of a root directory: the unit that is referenced by the library, or else removed.

const SOURCES_DIRECTORY = 'sources';
const SCORES_DIRECTORY = 'scores';
const EXPORTS_DIRECTORY = 'exports';

export const ROOT_DIRECTORIES = [SOURCES_DIRECTORY, SCORES_DIRECTORY, EXPORTS_DIRECTORY];

export const getSourceDirectory = sourceId => `${SOURCES_DIRECTORY}/${sourceId}`;
export const getScoresPath = analysisId => `${SCORES_DIRECTORY}/${analysisId}.json`;
export const getExportDirectory = exportId => `${EXPORTS_DIRECTORY}/${exportId}`;

export function getReferencedEntries({ sources, reviews, latestExport }) {
  return new Set([
    ...sources.map(source => getSourceDirectory(source.id)),
    ...reviews.flatMap(review => review.scoresPath ?? []),
    ...(latestExport ? [getExportDirectory(latestExport.id)] : []),
  ]);
}
