import type { microphone as spanish } from '../es/microphone';

export const microphone: typeof spanish = {
  denied: 'O Salterio precisa do microfone',
  openSettings: 'Abrir configurações',
  browserSettings: 'Ajustes do navegador',
  steps: {
    address: 'Toque no ícone ao lado do endereço desta página.',
    allow: 'Nas configurações do site, mude Microfone para Permitir.',
    retry: 'Volte aqui e toque em Tentar de novo.',
  },
  unavailable: 'O microfone não está disponível',
  unavailableHint: 'Veja se há um conectado e se uma chamada ou outro app não o está usando.',
  cannotPlay: 'Não foi possível tocar o som.',
};
