#!/usr/bin/env bash
# Regenerates the clips in this directory. Needs espeak-ng and sox.
set -euo pipefail
cd "$(dirname "$0")"

temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT

# 16 kHz mono is all that an intercom carries. -D turns off dither, so the output is repeatable.
synthesize() { sox -D -r 16000 -n -c 1 -b 16 "$temporary_directory/$1.wav" "${@:2}"; }

# write_clip NAME TONE TEXT: the tone wakes the intercom, which clips the first syllable.
write_clip() {
  espeak-ng -v en-gb -s 160 -a 70 -w "$temporary_directory/raw.wav" "$3"
  sox -D "$temporary_directory/raw.wav" -r 16000 "$temporary_directory/speech.wav" \
    gain -6 highpass 200 compand 0.01,0.1 -60,-60,-30,-12,0,-6 -6 norm -1
  sox -D "$temporary_directory/$2.wav" "$temporary_directory/speech.wav" "$1.wav"
}

synthesize chime synth 0.3 sine 880 fade q 0.02 0.3 0.2 norm -6 pad 0 0.1
synthesize warning synth 0.12 square 1320 fade q 0.01 0.12 0.02 norm -4 pad 0 0.06 repeat 1
# Phone loudspeakers and hearing are both most efficient between 2 and 3 kHz.
synthesize siren synth 0.35 square 1800:3000 fade q 0.01 0.35 0.01 norm -1 pad 0 0.05 repeat 4

# The silence keeps the audio session active while the system speaks an instruction.
sox -D "$temporary_directory/chime.wav" chime.wav pad 0 5
sox -D "$temporary_directory/siren.wav" alarm_tone.wav repeat 3

write_clip alarm_countdown siren "Crash detected. If you are OK, tap: I'm OK."
write_clip alarm_bystander siren "Motorcycle accident. This rider needs help. Please call one, one, two."
write_clip bend_left warning "Left bend. Slow down."
write_clip bend_right warning "Right bend. Slow down."
write_clip hairpin_left warning "Hairpin left. Slow down."
write_clip hairpin_right warning "Hairpin right. Slow down."
write_clip bend_series warning "Series of bends. Slow down."
write_clip detection_lost warning "Crash detection is off."
write_clip detection_restored chime "Crash detection is back on."
