export const MIXTAPE_FILE_TYPE = {
  extension: 'mixtape',
  mimeType: 'application/vnd.dearside.mixtape',
  uti: 'app.dearside.mixtape',
};

export const TEXT_FILE_TYPE = {
  extension: 'txt',
  mimeType: 'text/plain',
  uti: 'public.plain-text',
};

export const PNG_FILE_TYPE = { extension: 'png', mimeType: 'image/png', uti: 'public.png' };

export const PDF_FILE_TYPE = {
  extension: 'pdf',
  mimeType: 'application/pdf',
  uti: 'com.adobe.pdf',
};
