import type {ExportRequest} from '@core/export';

export function buildExportRequest(
  fields: Partial<ExportRequest> = {},
): ExportRequest {
  return {
    format: 'book',
    query: {sortMode: 'alphabetical'},
    language: 'zh',
    labels: {
      title: '我的语料',
      subtitle: '2027年3月10日',
      formatName: '单词本',
      brand: '语迹 Phrasetrail',
      contextMeaning: '句中义：',
      foldHint: '沿虚线向后对折',
    },
    colors: {
      text: '#1c1c10',
      'text-secondary': '#3c4a46',
      'text-muted': '#5a6965',
      primary: '#006b5f',
      divider: '#e2e0cb',
      'yellow-soft': '#fff4bd',
    },
    now: new Date(2027, 2, 10, 12).getTime(),
    ...fields,
  };
}
