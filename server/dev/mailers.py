from email.message import EmailMessage


class ConsoleMailer:
    def send_message(self, message: EmailMessage) -> None:
        print(f"Mail to {message['To']}: {message['Subject']}\n{message.get_content()}", flush=True)


class RecordingMailer:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    def send_message(self, message: EmailMessage) -> None:
        self.messages.append(message)
