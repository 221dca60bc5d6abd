/** The source of the band's instruments, whose licence asks for this notice in every copy. */
export const BANK_CREDIT = {
  name: 'MuseScore General',
  summary: 'The band plays the MuseScore General sound bank by S. Christian Collins, after Frank Wen’s FluidR3.',
  notice: [
    'MuseScore General SoundFont (MIT; parts in the public domain or CC0)',
    [
      'Adaptation for MuseScore General Copyright © 2018-2021 S. Christian Collins',
      'Debian packaging, metronome and documentation © 2018-2021 mirabilos',
      'Fluid (R3) Mono version Copyright © 2014-2017 Michael Cowgill',
      'Temple Blocks instrument Copyright © 2002 Ethan Winer',
      'Drumline Cymbals Copyright © 2016 Michael Schorsch',
      'Fluid (R3) GM SoundFont Copyright © 2000-2002, 2008 Frank Wen',
      'Inclusion into Debian derivatives © 2008 Toby Smithe',
    ].join('\n'),
    'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated ' +
      'documentation files (the "Software"), to deal in the Software without restriction, including without ' +
      'limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the ' +
      'Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
    'The above copyright notice and this permission notice shall be included in all copies or substantial portions ' +
      'of the Software.',
    'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED ' +
      'TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL ' +
      'THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF ' +
      'CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER ' +
      'DEALINGS IN THE SOFTWARE.',
  ].join('\n\n'),
};
