import type {ShareFile} from '@core/platform';

/** Downloads the file, as "Save to Files" in a share sheet would. */
export const shareFile: ShareFile = async ({name, mimeType, bytes}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], {type: mimeType}));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};
