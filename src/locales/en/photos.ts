export const photos = {
  sourceTitle: 'Add a photo',
  takePhoto: 'Take a photo',
  chooseFromLibrary: 'Choose from library',
  removePhoto: 'Remove photo',
  cameraDenied: 'Camera access is off for Understudy. Turn it on, or choose from your library.',
  unreadable: "That photo couldn't be opened. Try another one.",
  uploading: 'Uploading photo',
};
