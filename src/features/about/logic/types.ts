export interface License {
  group: 'data' | 'models' | 'fonts' | 'nativeLibraries' | 'libraries';
  name: string;
  license: string;
  url: string;
  notice: string;
}
