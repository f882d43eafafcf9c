export const bodyColors = {
  sakura: '#FFE3E8',
  mint: '#DDF5E0',
  sora: '#DCEDFF',
  lemon: '#FFF5A8',
  fuji: '#E8DEFB',
  anzu: '#FFD9B5',
  matcha: '#CFE2A6',
  yuki: '#FBFDFF',
  latte: '#E6CDB0',
  ramune: '#BDF0EE',
  goma: '#D6D6DB',
  kogane: '#FFDB70',
};
