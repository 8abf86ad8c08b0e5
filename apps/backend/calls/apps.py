from django.apps import AppConfig
from django.db.models.signals import post_delete


class CallsConfig(AppConfig):
    name = "calls"

    def ready(self) -> None:
        from calls.sharing import delete_share_image_file

        post_delete.connect(delete_share_image_file, sender=self.get_model("ShareImage"))
