// Paths in Services.dataFiles.

/** Holds the measurement's sample file, minute files and photos. */
export function getMeasurementDirectory(measurementId: string): string {
  return `measurements/${measurementId}`;
}

export function getPhotoPath(measurementId: string, fileName: string): string {
  return `${getMeasurementDirectory(measurementId)}/${fileName}`;
}

/** Holds the template's logo. */
export function getTemplateDirectory(templateId: string): string {
  return `templates/${templateId}`;
}

export function getLogoPath(templateId: string, fileName: string): string {
  return `${getTemplateDirectory(templateId)}/${fileName}`;
}
